// Hermes knows only the zones that the phone's system lists, and by the one spelling that it lists them under.

/** Zones that the tz database has renamed, and the older names of North America's. */
const SPELLINGS = [
  ['Africa/Asmara', 'Africa/Asmera'],
  ['America/Anchorage', 'US/Alaska'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Argentina/Catamarca', 'America/Catamarca'],
  ['America/Argentina/Cordoba', 'America/Cordoba'],
  ['America/Argentina/Jujuy', 'America/Jujuy'],
  ['America/Argentina/Mendoza', 'America/Mendoza'],
  ['America/Atikokan', 'America/Coral_Harbour'],
  ['America/Chicago', 'US/Central'],
  ['America/Denver', 'US/Mountain'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Kentucky/Louisville', 'America/Louisville'],
  ['America/Los_Angeles', 'US/Pacific'],
  ['America/New_York', 'US/Eastern'],
  ['America/Nuuk', 'America/Godthab'],
  ['America/Phoenix', 'US/Arizona'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Chuuk', 'Pacific/Truk'],
  ['Pacific/Honolulu', 'US/Hawaii'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
  ['Pacific/Pohnpei', 'Pacific/Ponape'],
  ['UTC', 'Etc/UTC']
];

function isListed(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/** The name under which this device knows a zone, if it knows it at all. */
export const localNameOf = (timeZone: string): string | undefined =>
  [timeZone, ...(SPELLINGS.find((names) => names.includes(timeZone)) ?? [])].find(isListed);
