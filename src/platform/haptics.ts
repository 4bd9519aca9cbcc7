export interface HapticsService {
  playSelection(): void;
  playSuccess(): void;
  playError(): void;
}
