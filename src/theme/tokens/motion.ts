export const MOTION = { toggleMs: 160, pulseMs: 900, pulseOpacity: 0.5 } as const;
