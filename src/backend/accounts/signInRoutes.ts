import {Session, SignIn} from '../../common/schemas/session';
import {Refusal} from '../http/refusal';
import type {Routes} from '../http/validation';
import {allowsGuest} from './guests';
import {startSession} from './sessions';
import {createUser, presentUser} from './users';

export const signInRoutes: Routes = async app => {
  app.post(
    '/auth/session',
    {
      schema: {
        summary: 'Sign in',
        security: [],
        body: SignIn,
        response: {200: Session},
      },
    },
    async request => {
      const isGuest = request.body.provider === 'guest';
      if (!isGuest || !allowsGuest(app.config, request)) {
        throw new Refusal(
          'sign_in_unavailable',
          'This server does not offer that way to sign in.',
        );
      }
      return app.store.write(async tx => {
        const user = await createUser(tx, {provider: 'guest', subject: null});
        const token = await startSession(tx, user.id, null);
        return {token, user: presentUser(user)};
      });
    },
  );
};
