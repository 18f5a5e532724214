export interface HapticsService {
  playTick: () => void;
}
