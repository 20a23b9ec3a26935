export { deviceStore } from './device-store';
export { exclusively, onOtherTabChange, tellOtherTabs } from './tabs';
