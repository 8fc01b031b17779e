import type { AccountTables } from '../features/accounts/tables';
import type { BlockTables } from '../features/blocks/tables';
import type { BoatTables } from '../features/boats/tables';
import type { ChatTables } from '../features/chat/tables';
import type { CostTables } from '../features/costs/tables';
import type { FeedTables } from '../features/feed/tables';
import type { GroupTables } from '../features/groups/tables';
import type { LogEntryTables } from '../features/log-entries/tables';
import type { MailQueueTables } from '../features/mail-queue/tables';
import type { MemberTables } from '../features/members/tables';
import type { ModerationTables } from '../features/moderation/tables';
import type { PhotoTables } from '../features/photos/tables';
import type { PositionTables } from '../features/positions/tables';
import type { PushTables } from '../features/push/tables';
import type { RateLimitTables } from '../features/rate-limits/tables';
import type { ReportTables } from '../features/reports/tables';
import type { RevocationTables } from '../features/revocations/tables';
import type { SharingTables } from '../features/sharing/tables';
import type { SyncTables } from '../features/sync/tables';
import type { TrackTables } from '../features/track/tables';
import type { TripTables } from '../features/trips/tables';

/** Names are snake case in PostgreSQL. Times are epoch milliseconds, taken from a `Clock`. */
export interface Tables
  extends
    AccountTables,
    BlockTables,
    BoatTables,
    ChatTables,
    CostTables,
    FeedTables,
    GroupTables,
    LogEntryTables,
    MailQueueTables,
    MemberTables,
    ModerationTables,
    PhotoTables,
    PositionTables,
    PushTables,
    RateLimitTables,
    ReportTables,
    RevocationTables,
    SharingTables,
    SyncTables,
    TrackTables,
    TripTables {}
