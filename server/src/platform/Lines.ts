import pLimit, { type LimitFunction } from 'p-limit';

/** A line for each member, so that one member's work waits only behind their own. A line ends when it is empty. */
export class Lines {
  private readonly byMember = new Map<string, { inTurn: LimitFunction; calls: number }>();

  constructor(private readonly atOnce: number) {}

  async run<T>(memberId: string, work: (line: LimitFunction) => Promise<T>): Promise<T> {
    const line = this.byMember.get(memberId) ?? { inTurn: pLimit(this.atOnce), calls: 0 };
    this.byMember.set(memberId, line);
    line.calls++;
    try {
      return await line.inTurn(work, line.inTurn);
    } finally {
      if (--line.calls === 0) this.byMember.delete(memberId);
    }
  }
}
