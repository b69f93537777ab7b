export { sendOverSocket } from './client';
export { onSocketFrame, useSocketFrame } from './frames';
export { LiveUpdates } from './LiveUpdates';
