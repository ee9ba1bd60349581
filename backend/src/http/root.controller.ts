import { Controller, Get, Redirect } from '@nestjs/common';
import { ApiExcludeEndpoint, ApiOperation } from '@nestjs/swagger';
import { Public } from '../auth/caller.ts';
import { Database } from '../database/database.ts';
import { DiskRoom } from '../database/disk-room.ts';
import { StorageFault } from '../database/storage-fault.ts';
import { Settings } from '../settings.ts';

@Public()
@Controller()
export class RootController {
  constructor(
    private readonly settings: Settings,
    private readonly database: Database,
    private readonly disk: DiskRoom,
  ) {}

  @Get()
  @Redirect()
  @ApiExcludeEndpoint()
  home(): { url: string } {
    return { url: `${this.settings.publicUrl}/app/` };
  }

  @Get('health')
  @ApiOperation({
    summary:
      'Answers 200 when the server can take changes, 507 when its disk is full, and 503 when its database is lost',
    security: [],
  })
  async health(): Promise<{ status: string }> {
    await this.database.run((sql) => sql.query('SELECT 1'));
    const isFull = await this.disk.isFull();
    if (isFull) throw new StorageFault('full');
    return { status: 'ok' };
  }
}
