import {offsetBy} from '../../src/common/geo';
import {PIN} from '../../src/common/testing/walks';

/** Inside the zone, and clear of its pin. */
export const SPOT = offsetBy(PIN, -150, 100);

/** Ana has raised an alert, and Ben is about to help. */
export async function startSearch(server) {
  const ana = await server.signUp('Ana');
  const ben = await server.signUp('Ben', {contact: '+1 415 555 0134'});
  const alert = await ana.raise();
  return {ana, ben, alert, path: `/search/${alert.id}`};
}
