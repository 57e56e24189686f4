export { LadderScreen } from './LadderScreen';
export { RoomScreen } from './RoomScreen';
