/** Each provider needs all of its settings, or none. */
const NEEDED = [
  ['GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET'],
  ['APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
];

export function missingProviderSettings(
  given: Record<string, unknown>,
): string[] {
  return NEEDED.filter(names => names.some(name => name in given))
    .flat()
    .filter(name => !(name in given));
}
