const MAX_MESSAGE_COUNT_PER_KIND = 5;

/** What a run did, and what the oracles found. */
export class SoakReport {
  private readonly figures: Record<string, number> = {};
  private readonly messages: string[] = [];
  private readonly violationCounts = {
    missed_alert: 0,
    false_alert: 0,
    duplicate_alert: 0,
    listing_error: 0,
    lost_data: 0,
    stale_as_live: 0,
    quiet_hours_request: 0,
    exceeded_limit: 0,
    unexpected_error: 0,
  };

  get hasViolation() {
    return this.messages.length > 0;
  }

  addCount(name: string, increment = 1) {
    this.figures[`${name}_count`] = (this.figures[`${name}_count`] ?? 0) + increment;
  }

  addViolation(kind: keyof SoakReport['violationCounts'], message: string) {
    this.violationCounts[kind] += 1;
    if (this.violationCounts[kind] <= MAX_MESSAGE_COUNT_PER_KIND) {
      this.messages.push(`${kind} at phone time ${new Date().toISOString()}: ${message}`);
    }
  }

  /** Records the largest `value`, and a violation when it is above `limit`. */
  checkLimit(name: string, value: number, limit: number) {
    this.figures[`max_${name}`] = Math.max(this.figures[`max_${name}`] ?? -Infinity, value);
    if (value > limit) {
      this.addViolation('exceeded_limit', `${name} is ${value}, above ${limit}`);
    }
  }

  /** The last line holds the violation counts. */
  formatReport() {
    const figures = Object.entries(this.figures).map(([name, value]) => `${name}=${value}`);
    const violations = Object.entries(this.violationCounts).map(
      ([kind, count]) => `${kind}_count=${count}`,
    );
    return [...figures.sort(), ...this.messages, violations.join(' ')].join('\n');
  }
}
