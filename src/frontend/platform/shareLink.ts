import {setStringAsync} from 'expo-clipboard';
import {Share} from 'react-native';

/** Opens the share sheet, or copies the link in a browser that has none. */
export async function shareLink(
  title: string,
  url: string,
): Promise<'shared' | 'copied' | 'failed'> {
  try {
    // Android ignores `url`.
    await Share.share({title, message: `${title}\n${url}`});
    return 'shared';
  } catch (error) {
    const wasDismissed = error instanceof Error && error.name === 'AbortError';
    if (wasDismissed) return 'shared';
    return (await setStringAsync(url)) ? 'copied' : 'failed';
  }
}
