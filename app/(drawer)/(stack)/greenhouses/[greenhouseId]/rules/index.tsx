import { createDeferredScreen } from '@/features/shell/deferredScreens/createDeferredScreen';

export default createDeferredScreen('RulesScreen');
