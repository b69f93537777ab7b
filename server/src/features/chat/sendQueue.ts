import { isOutage, type Context } from '../../platform';
import { appendMessage } from './append';
import type { Draft } from './delivery';
import { storeMessages } from './store';

interface Waiting {
  draft: Draft;
  resolve: (stored: boolean) => void;
  reject: (error: unknown) => void;
}

const MAX_BATCH = 200;

/** A picture or a listing needs checks of its own, which a refusal must be able to roll back. */
const goesAlone = ({ draft }: Waiting) => draft.kind !== 'text' || draft.listingId !== undefined;

/** Commits sends in the order they came. Those that arrive during one commit share the next. */
export class SendQueue {
  private readonly waiting: Waiting[] = [];
  private draining?: Promise<void>;

  constructor(private readonly ctx: Context) {}

  /** Resolves after the commit, to false if the draft was a repeat or its sender may not write there. */
  add(draft: Draft): Promise<boolean> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ draft, resolve, reject });
      this.draining ??= this.drain();
    });
  }

  async idle(): Promise<void> {
    await this.draining;
  }

  private async drain(): Promise<void> {
    while (this.waiting.length > 0) {
      const special = this.waiting.findIndex(goesAlone);
      const size = special === -1 ? MAX_BATCH : Math.min(special || 1, MAX_BATCH);
      await this.commit(this.waiting.splice(0, size));
    }
    this.draining = undefined;
  }

  private async commit(batch: Waiting[]): Promise<void> {
    try {
      const stored = await this.store(batch);
      batch.forEach(({ resolve }, index) => resolve(stored[index] !== undefined));
    } catch (error) {
      if (batch.length === 1 || isOutage(error)) return batch.forEach(({ reject }) => reject(error));
      // Whichever message caused the fault must not take the others with it.
      for (const one of batch) await this.commit([one]);
    }
  }

  private async store(batch: Waiting[]) {
    const [first] = batch;
    if (first && goesAlone(first)) return [await appendMessage(this.ctx, first.draft)];
    const drafts = batch.map(({ draft }) => draft);
    return storeMessages(this.ctx, drafts);
  }
}
