import { NATIVE_REDIRECT_URI, OAUTH_CLIENT_ID, Refusal } from '@couples/domain';
import { Injectable } from '@nestjs/common';
import OAuth2Server from '@node-oauth/oauth2-server';
import { z } from 'zod';
import { Database } from '../database/database.ts';
import { Settings } from '../settings.ts';
import { AuthorizationCodeEntity } from './authorization-code.entity.ts';
import { secretId, SessionsService } from './sessions.service.ts';

export const authorizeQuerySchema = z.object({
  response_type: z.literal('code'),
  client_id: z.literal(OAUTH_CLIENT_ID),
  redirect_uri: z.string(),
  state: z.string().regex(/^[ -~]{1,500}$/),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});

export const codeExchangeSchema = z.strictObject({
  code: z.string(),
  codeVerifier: z.string(),
  redirectUri: z.string(),
});

export type AuthorizeQuery = z.infer<typeof authorizeQuerySchema>;
export type CodeExchange = z.infer<typeof codeExchangeSchema>;

/** OAuth 2's authorization code flow with PKCE, for the one client that is our app. */
@Injectable()
export class OAuthService {
  readonly redirectUris: string[];
  private readonly server: OAuth2Server;

  constructor(
    settings: Settings,
    private readonly database: Database,
    private readonly sessions: SessionsService,
  ) {
    this.redirectUris = [NATIVE_REDIRECT_URI, `${settings.publicUrl}/app/`];
    this.server = new OAuth2Server({
      model: this.model({ id: OAUTH_CLIENT_ID, grants: ['authorization_code'], redirectUris: this.redirectUris }),
      requirePKCE: true,
      requireClientAuthentication: { authorization_code: false },
    });
  }

  /** The address that takes a signed-in user back to the app with a code. */
  async grant(query: AuthorizeQuery, userId: string): Promise<string> {
    const response = new OAuth2Server.Response();
    await this.server.authorize(new OAuth2Server.Request({ method: 'GET', headers: {}, query }), response, {
      authenticateHandler: { handle: () => ({ id: userId }) },
    });
    return String(response.get('location'));
  }

  async exchange({ code, codeVerifier, redirectUri }: CodeExchange): Promise<{ token: string; userId: string }> {
    const request = new OAuth2Server.Request({
      method: 'POST',
      // The library reads only form posts, and takes one for empty unless it has a length.
      headers: { 'content-type': 'application/x-www-form-urlencoded', 'content-length': '1' },
      query: {},
      body: {
        grant_type: 'authorization_code',
        client_id: OAUTH_CLIENT_ID,
        code,
        code_verifier: codeVerifier,
        redirect_uri: redirectUri,
      },
    });
    try {
      const { accessToken, user } = await this.server.token(request, new OAuth2Server.Response());
      return { token: accessToken, userId: String(user.id) };
    } catch (error) {
      if (error instanceof OAuth2Server.OAuthError && error.code < 500)
        throw new Refusal(401, 'Sign-in failed, try again');
      throw error;
    }
  }

  private model(client: OAuth2Server.Client): OAuth2Server.AuthorizationCodeModel {
    const { database, sessions } = this;
    return {
      getClient: (id) => Promise.resolve(id === client.id && client),
      // Sessions are checked by the guard, never by the library.
      getAccessToken: () => Promise.resolve(false),

      async saveAuthorizationCode(code, _client, user) {
        const { authorizationCode, redirectUri, codeChallenge, expiresAt } = code;
        const row = { id: secretId(authorizationCode), userId: String(user.id), redirectUri, codeChallenge };
        await database.run(({ manager }) =>
          manager.insert(AuthorizationCodeEntity, { ...row, expiresAt: expiresAt.getTime() }),
        );
        return { ...code, client, user };
      },

      async getAuthorizationCode(authorizationCode) {
        const id = secretId(authorizationCode);
        const row = await database.run(({ manager }) => manager.findOneBy(AuthorizationCodeEntity, { id }));
        if (!row) return false;
        const expiresAt = new Date(row.expiresAt);
        return { ...row, authorizationCode, expiresAt, codeChallengeMethod: 'S256', client, user: { id: row.userId } };
      },

      async revokeAuthorizationCode({ authorizationCode }) {
        const id = secretId(authorizationCode);
        const { affected } = await database.run(({ manager }) => manager.delete(AuthorizationCodeEntity, { id }));
        return affected === 1;
      },

      async saveToken(token, _client, user) {
        const accessToken = String(token.accessToken);
        await sessions.start(String(user.id), accessToken);
        return { accessToken, client, user };
      },
    };
  }
}
