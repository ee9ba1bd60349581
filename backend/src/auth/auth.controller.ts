import { describeIssue, Refusal, type User } from '@couples/domain';
import { Body, Controller, Delete, Get, HttpCode, Post, Req, Res } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { storageFaultOf } from '../database/storage-fault.ts';
import { RateLimits } from '../http/rate-limits.ts';
import { Settings } from '../settings.ts';
import { UsersService } from '../users/users.service.ts';
import { AccountsService } from './accounts.service.ts';
import { Public, SignedIn, type Caller } from './caller.ts';
import { signInFormSchema } from './credentials.ts';
import {
  authorizeQuerySchema,
  codeExchangeSchema,
  OAuthService,
  type AuthorizeQuery,
  type CodeExchange,
} from './oauth.service.ts';
import { SessionsService } from './sessions.service.ts';
import { renderBadLinkPage, renderSignInPage } from './sign-in-page.ts';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly settings: Settings,
    private readonly accounts: AccountsService,
    private readonly oauth: OAuthService,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
    private readonly rates: RateLimits,
  ) {}

  @Public()
  @Get('authorize')
  @ApiOperation({ summary: 'The sign-in page: OAuth 2 authorization code with PKCE (S256)', security: [] })
  showPage(@Req() request: Request, @Res() response: Response): void {
    if (this.checkLink(request, response)) response.send(renderSignInPage({ canCreate: this.settings.signUp }));
  }

  @Public()
  @Post('authorize')
  @ApiOperation({ summary: 'Signs in or creates an account, and redirects with a code', security: [] })
  async submitPage(@Req() request: Request, @Res() response: Response): Promise<void> {
    const query = this.checkLink(request, response);
    if (!query) return;
    const typed = { ...request.body } as Record<string, unknown>;
    const showAgain = (status: number, problems: Record<string, string>): void => {
      response.status(status).send(renderSignInPage({ canCreate: this.settings.signUp, typed, problems }));
    };

    const { data: form, error } = signInFormSchema.safeParse(typed);
    if (error) {
      const placeOf = (name: PropertyKey | undefined): string => (name === 'intent' ? 'form' : String(name));
      return showAgain(
        400,
        Object.fromEntries(error.issues.map((issue) => [placeOf(issue.path[0]), describeIssue(issue)])),
      );
    }
    try {
      await this.rates.spend('passwordsPerAddress', request.ip);
      await this.rates.spend('passwordsPerAccount', form.email);
      response.redirect(await this.oauth.grant(query, await this.accounts.identify(form)));
    } catch (failure) {
      const refusal = failure instanceof Refusal ? failure : storageFaultOf(failure);
      if (!refusal) throw failure;
      showAgain(refusal.status, { form: refusal.message });
    }
  }

  @Public()
  @Post('session')
  @ApiOperation({ summary: 'Trades a code for a session token', security: [] })
  async startSession(@Body({ schema: codeExchangeSchema }) body: CodeExchange): Promise<{ token: string; user: User }> {
    const { token, userId } = await this.oauth.exchange(body);
    return { token, user: await this.users.profile(userId) };
  }

  @Delete('session')
  @HttpCode(204)
  @ApiOperation({ summary: 'Ends this session, with its sockets and push token' })
  endSession(@SignedIn() caller: Caller): Promise<void> {
    return this.sessions.end(caller);
  }

  /** A bad link gets a page and never a redirect, since its redirect address cannot be trusted. */
  private checkLink(request: Request, response: Response): AuthorizeQuery | undefined {
    const { data: query, error } = authorizeQuerySchema.safeParse(request.query);
    if (query && this.oauth.redirectUris.includes(query.redirect_uri)) return query;
    const reason = error?.issues.map(describeIssue)[0] ?? 'redirect_uri is not an address of this app.';
    response.status(400).send(renderBadLinkPage(reason, this.settings.publicUrl));
    return undefined;
  }
}
