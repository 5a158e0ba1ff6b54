/** With a publication every 500 ms, a row that stays in view is updated every 2 s. */
const MAX_DEFERRAL_COUNT = 3;

/**
 * Decides which publications a scrolling list skips. Rendering every row again would drop frames,
 * and a row that scrolls into view reads current values anyway.
 */
export class ScrollDeferral {
  private hasScrolled = false;
  private deferralCount = 0;
  private offset = 0;
  /** The offset at which all visible rows were last rendered. */
  private renderedOffset = 0;

  reportScroll(offset: number, viewportHeight: number): void {
    this.hasScrolled = true;
    this.offset = offset;
    if (Math.abs(offset - this.renderedOffset) >= viewportHeight) this.markRowsRendered();
  }

  /** Call once per publication interval. Returns true if that publication is to be skipped. */
  takeDeferral(): boolean {
    const isDeferred = this.hasScrolled && this.deferralCount < MAX_DEFERRAL_COUNT;
    this.hasScrolled = false;
    if (isDeferred) this.deferralCount++;
    else this.markRowsRendered();
    return isDeferred;
  }

  private markRowsRendered(): void {
    this.deferralCount = 0;
    this.renderedOffset = this.offset;
  }
}
