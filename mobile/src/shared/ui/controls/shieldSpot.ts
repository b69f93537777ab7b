/** Only a browser needs it. */
export const shieldSpot: (x: number, y: number, reach: number, ms: number) => void = () => undefined;
