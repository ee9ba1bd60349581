import { Controller, Get, Res } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import type { Response } from 'express';
import { Public } from '../auth/caller.ts';
import { renderPage } from '../http/page.ts';
import { Settings } from '../settings.ts';

const HELP_PAGE = renderPage(
  'Help',
  `<h1>Help</h1>
  <p>This server has no support community yet. Whoever runs it can help with anything that is not here.</p>
  <h2>Inviting your partner</h2>
  <p>Share the code in Settings. It lasts 7 days, and you can make a new one there.</p>
  <h2>A clock beside an item</h2>
  <p>Your edit is saved on this phone and waits to be sent. It goes by itself when the connection is back.</p>
  <h2>No notifications</h2>
  <p>They arrive while the app is open and connected. Check the switches in Settings.</p>
  <h2>A forgotten password</h2>
  <p>The server sends no email. Whoever runs it can reset your password.</p>`,
);

@Public()
@Controller('support')
export class SupportController {
  constructor(private readonly settings: Settings) {}

  @Get()
  @ApiOperation({ summary: 'Redirects to the support community, or shows a help page', security: [] })
  show(@Res() response: Response): void {
    if (this.settings.supportUrl) response.redirect(this.settings.supportUrl);
    else response.send(HELP_PAGE);
  }
}
