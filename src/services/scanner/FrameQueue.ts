import type { TextFrame } from '../../domain/types/textFrame';

interface TimedFrame {
  frame: TextFrame;
  time: number;
}

/** About three seconds of frames, which outlasts a slow write without building up a backlog. */
const MAX_PENDING_FRAME_COUNT = 30;

/** Processes frames one at a time, in order. When processing falls behind, the oldest are dropped. */
export class FrameQueue {
  private readonly pendingFrames: TimedFrame[] = [];
  private isDraining = false;

  constructor(
    private readonly processFrame: (timedFrame: TimedFrame) => Promise<void>,
    private readonly onError: (error: unknown) => void,
  ) {}

  enqueue(timedFrame: TimedFrame): void {
    if (this.pendingFrames.push(timedFrame) > MAX_PENDING_FRAME_COUNT) {
      this.pendingFrames.shift();
    }
    if (!this.isDraining) {
      void this.drain();
    }
  }

  private async drain(): Promise<void> {
    this.isDraining = true;
    for (let next = this.pendingFrames.shift(); next; next = this.pendingFrames.shift()) {
      await this.processFrame(next).catch(this.onError);
    }
    this.isDraining = false;
  }
}
