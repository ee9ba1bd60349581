import { Controller, Get, Redirect } from '@nestjs/common';
import { ApiExcludeEndpoint, ApiOperation } from '@nestjs/swagger';
import { Public } from '../auth/caller.ts';
import { Database } from '../database/database.ts';
import { Settings } from '../settings.ts';

@Public()
@Controller()
export class RootController {
  constructor(
    private readonly settings: Settings,
    private readonly database: Database,
  ) {}

  @Get()
  @Redirect()
  @ApiExcludeEndpoint()
  home(): { url: string } {
    return { url: `${this.settings.publicUrl}/app/` };
  }

  @Get('health')
  @ApiOperation({ summary: 'Answers 200 when the server and its database are ready', security: [] })
  async health(): Promise<{ status: string }> {
    await this.database.run((sql) => sql.query('SELECT 1'));
    return { status: 'ok' };
  }
}
