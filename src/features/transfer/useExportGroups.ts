import type { BeaconGroup } from '../../core/library/model';
import { createFileName } from '../../core/system/createFileName';
import { exportGroups } from '../../core/transfer/exportFile';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';

/** Returns a function that shares `groups` as one export file, named after `title`. */
export function useExportGroups(): (groups: readonly BeaconGroup[], title: string) => void {
  const { files, library } = useServices();
  const runCommand = useCommand();
  return (groups, title) =>
    runCommand(() => {
      const file = { fileName: createFileName(title, 'json'), text: exportGroups(library, groups) };
      return files.shareTextFile(file, 'application/json');
    });
}
