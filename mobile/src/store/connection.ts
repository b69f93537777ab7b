import { create } from 'zustand';

/** Whether the server answers. Only real requests decide it, never the device's own idea of its network. */
export const useConnection = create(() => ({ online: true }));

export const useOnline = () => useConnection((connection) => connection.online);
