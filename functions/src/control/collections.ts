export interface ControlCollections {}
