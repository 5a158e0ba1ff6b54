import './labWatch.css';

import { observer } from 'mobx-react-lite';
import { useRef, useState } from 'react';
import { flushSync } from 'react-dom';

import type { LabWatchConnection } from './LabWatchChannel';
import { WatchIcon } from './WatchIcon';
import type { Haptic, WatchModel } from './WatchModel';
import { HomePage, ScanPage } from './WatchPages';

const PAGE_TITLES = ['Beacons', 'Scan'] as const;

const HAPTIC_LABELS: Record<Haptic, string> = {
  start: 'broadcast started',
  stop: 'broadcast stopped',
  found: 'beacon found',
  failure: 'failure',
};

const WatchScreen = observer(function WatchScreen({ model }: { readonly model: WatchModel }) {
  const [pageTitle, setPageTitle] = useState<(typeof PAGE_TITLES)[number]>('Beacons');
  const pageRef = useRef<HTMLDivElement>(null);

  function dismissFailure(): void {
    // The page is inert, and so cannot take the focus, until the alert is gone.
    flushSync(() => model.dismissFailure());
    pageRef.current?.focus();
  }

  return (
    <div className="watch-screen">
      <div className="watch-titles" inert={model.failureMessage !== null}>
        {PAGE_TITLES.map((title) => (
          <button
            key={title}
            aria-pressed={title === pageTitle}
            onClick={() => setPageTitle(title)}
          >
            {title}
          </button>
        ))}
      </div>
      {/* Focusable, so that a keyboard can scroll a page whose controls are all disabled. */}
      <div
        key={pageTitle}
        ref={pageRef}
        className="watch-page"
        tabIndex={0}
        inert={model.failureMessage !== null}
      >
        <div role="status">
          {model.statusMessage && (
            <p className="watch-label watch-footnote watch-warning">
              <WatchIcon name={model.isReachable ? 'phone' : 'unreachable'} />
              {model.statusMessage}
            </p>
          )}
        </div>
        {pageTitle === 'Beacons' ? <HomePage model={model} /> : <ScanPage model={model} />}
      </div>
      {model.failureMessage && (
        <div role="alertdialog" aria-label={model.failureMessage} className="watch-alert">
          <p>{model.failureMessage}</p>
          <button autoFocus className="watch-row" onClick={dismissFailure}>
            OK
          </button>
        </div>
      )}
    </div>
  );
});

interface LabWatchProps {
  /** The name of the paired iPhone. */
  readonly name: string;
  readonly connection: LabWatchConnection;
}

export const LabWatch = observer(function LabWatch({ name, connection }: LabWatchProps) {
  const { model, haptics } = connection;
  return (
    <section aria-label={`Watch of ${name}`} className="watch">
      <div className="watch-strap" />
      <div className="watch-case">
        {/* A new key restarts the animation for each haptic. */}
        {haptics[0] && <div key={haptics[0].sequence} className="watch-ripple" />}
        <WatchScreen model={model} />
      </div>
      <div className="watch-strap watch-strap-bottom" />
      <div className="watch-panel">
        <label className="watch-label">
          <input
            type="checkbox"
            role="switch"
            checked={model.isReachable}
            onChange={(event) => connection.setReachable(event.target.checked)}
          />
          In reach
        </label>
        <div role="log" aria-label="Haptics" className="watch-haptics">
          {haptics.length === 0 && <p className="watch-footnote">No haptics yet</p>}
          {haptics.map(({ sequence, haptic }, index) => (
            <p key={sequence} className={`watch-footnote ${index === 0 ? 'watch-accent' : ''}`}>
              Haptic {sequence}: {HAPTIC_LABELS[haptic]}
            </p>
          ))}
        </div>
      </div>
    </section>
  );
});
