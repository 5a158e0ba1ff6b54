/** Windows PowerShell 5.1, which is part of Windows. PowerShell 7 cannot load WinRT types. */
export const POWERSHELL = 'powershell.exe';
export const POWERSHELL_OPTIONS = ['-NoLogo', '-NoProfile', '-NonInteractive'] as const;
