/** An end-to-end test stores a `PushPermission` under this key to start the app with it. */
export const PUSH_PERMISSION_KEY = 'dev.pushPermission';
export const PUSH_TOKEN_KEY = 'dev.pushToken';
