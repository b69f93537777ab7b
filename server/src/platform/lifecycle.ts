import type { Language, PushNotice } from '@marketplace/contract';

export interface MemberArchive {
  /** Becomes the file `name.json`. */
  add(name: string, data: unknown): void;
}

/** What an admin tells a member. It is stored with its author, whose purge erases it. */
export interface AdminReason {
  reason: string;
  adminId: string | null;
}

/** Events that let a feature tell those built on it, without importing them. */
export interface Lifecycle {
  profileSaved: { memberId: string; complete: boolean };
  /** Created, edited or deleted by its owner, who is locked. */
  listingSaved: { listingId: string };
  /** The point that distances to them are measured to has changed. Their rows are locked. */
  membersMoved: { memberIds: string[] };
  /** Something that the member's devices should show even while the app is closed. */
  memberNotified: { memberId: string; notice: (language: Language) => PushNotice };
  /** An admin has published or declined the banner with this text. */
  adRequestAnswered: AdminReason & { memberId: string; text: string; approved: boolean };
  /** Both members' rows are locked. */
  memberBlocked: { blockerId: string; blockedId: string };
  /** The member's row is locked. A listener refuses the request by throwing. */
  deletionRequested: { memberId: string };
  /** Hidden by a deletion request, a suspension or a hold, or back from one. */
  visibilityChanged: { memberId: string; visible: boolean };
  /** Each feature removes everything that the member typed or uploaded. */
  memberPurged: { memberId: string };
  /** Each feature adds everything that the member typed. Their uploads are added for it. */
  memberExported: { memberId: string; archive: MemberArchive };
}
