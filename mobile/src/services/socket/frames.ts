import type {
  AdsChangedFrame,
  ChatFrame,
  EscrowStateFrame,
  NoticeFrame,
  PushFrame,
  SocketFrame,
  StatementFrame,
} from '@marketplace/contract';
import { useEffect, useEffectEvent } from 'react';

export type ServerFrame =
  SocketFrame | ChatFrame | EscrowStateFrame | StatementFrame | NoticeFrame | PushFrame | AdsChangedFrame;
type FrameType = ServerFrame['type'];
type FrameOf<Type extends FrameType> = Extract<ServerFrame, { type: Type }>;

const listeners = new Set<(frame: ServerFrame) => void>();

export const emitFrame = (frame: ServerFrame) => listeners.forEach((listener) => listener(frame));

/** Returns the way to stop listening. `resync` also comes each time the socket opens. */
export function onSocketFrame<Type extends FrameType>(type: Type, handler: (frame: FrameOf<Type>) => void) {
  const listener = (frame: ServerFrame) => {
    if (frame.type === type) handler(frame as FrameOf<Type>);
  };
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function useSocketFrame<Type extends FrameType>(type: Type, handler: (frame: FrameOf<Type>) => void) {
  const handle = useEffectEvent(handler);
  useEffect(() => onSocketFrame(type, (frame) => handle(frame)), [type]);
}
