export interface SyncTables {
  /** Every op ever answered. `verdict` is its first answer as JSON, or null for ok. */
  ops: { user_id: string; id: string; verdict: string | null };
  /** Conflicts and rejections with what the phone sent, for admins. */
  op_incidents: {
    user_id: string;
    op_id: string;
    kind: string;
    status: 'conflict' | 'rejected';
    code: string;
    payload: string;
    created_at: string;
    received_at: string;
  };
}
