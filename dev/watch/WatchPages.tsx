// The counterparts of targets/watch/Views.
import { observer } from 'mobx-react-lite';

import { PROXIMITIES } from '../../src/core/beacon/distance';
import { WatchIcon, type WatchIconName } from './WatchIcon';
import { describeLiveBeacon, type WatchGroup, type WatchModel } from './WatchModel';

const PROXIMITY_TITLES = { immediate: 'Immediate', near: 'Near', far: 'Far', unknown: 'Unknown' };

interface PageProps {
  readonly model: WatchModel;
}

function getGroupIconName(group: WatchGroup): WatchIconName {
  if (group.live) return 'live';
  return group.beaconCount === 0 ? 'empty' : 'off';
}

export const HomePage = observer(function HomePage({ model }: PageProps) {
  if (!model.state) return null;
  const { groups, liveBeacon, omittedGroupCount } = model.state;
  return (
    <>
      {liveBeacon && !groups.some(({ live }) => live) && (
        <p className="watch-label watch-footnote watch-accent">
          <WatchIcon name="live" />
          {describeLiveBeacon(liveBeacon)}
        </p>
      )}
      {groups.map((group) => (
        <button
          key={group.id}
          className="watch-row"
          aria-pressed={group.live}
          disabled={!model.isReachable || group.beaconCount === 0}
          onClick={() => model.toggleGroup(group.id)}
        >
          {group.name}
          <span
            className={`watch-label watch-footnote ${group.live && model.isReachable ? 'watch-accent' : ''}`}
          >
            <WatchIcon name={getGroupIconName(group)} />
            {model.describeGroup(group)}
          </span>
        </button>
      ))}
      {groups.length === 0 && (
        <p className="watch-footnote">No beacon groups yet. Create one on your iPhone.</p>
      )}
      {omittedGroupCount > 0 && (
        <p className="watch-footnote">{omittedGroupCount} more on your iPhone</p>
      )}
    </>
  );
});

export const ScanPage = observer(function ScanPage({ model }: PageProps) {
  const isScanning = model.state?.scanning ?? false;
  return (
    <>
      <button
        className="watch-row"
        disabled={!model.isReachable}
        onClick={() => model.toggleScan()}
      >
        <span className={`watch-label ${isScanning ? 'watch-accent' : ''}`}>
          <WatchIcon name={isScanning ? 'stop' : 'start'} />
          {isScanning ? 'Stop scan' : 'Start scan'}
        </span>
      </button>
      <ul className="watch-counts">
        {PROXIMITIES.map((proximity) => {
          const count = model.state?.counts[proximity] ?? 0;
          return (
            <li key={proximity} className="watch-label">
              <WatchIcon name={proximity} />
              {PROXIMITY_TITLES[proximity]}{' '}
              <span className={`watch-count ${count > 0 ? 'watch-accent' : ''}`}>{count}</span>
            </li>
          );
        })}
      </ul>
      <p className="watch-footnote">Background monitoring needs a phone or tablet</p>
    </>
  );
});
