import type { Haptics } from '../../platform/haptics';

let tapCount = 0;

export const haptics: Haptics = {
  playTap() {
    tapCount += 1;
  },
};

export function getTapCount(): number {
  return tapCount;
}
