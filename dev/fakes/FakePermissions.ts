import type {
  PermissionKind,
  Permissions,
  PermissionStatus,
} from '../../src/platform/permissions/permissions';

/** Permissions whose statuses a test or the preview panel sets. Both start as granted. */
export class FakePermissions implements Permissions {
  /** The user's answer to a system prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  openSettingsCount = 0;
  readonly statuses: Record<PermissionKind, PermissionStatus>;
  private readonly listeners = new Set<() => void>();

  constructor(statuses: Partial<Record<PermissionKind, PermissionStatus>> = {}) {
    this.statuses = { camera: 'granted', location: 'granted', ...statuses };
  }

  setStatus(kind: PermissionKind, status: PermissionStatus): void {
    this.statuses[kind] = status;
    this.listeners.forEach(listener => listener());
  }

  async getStatus(kind: PermissionKind): Promise<PermissionStatus> {
    return this.statuses[kind];
  }

  async requestPermission(kind: PermissionKind): Promise<PermissionStatus> {
    if (this.statuses[kind] === 'undetermined') {
      this.setStatus(kind, this.promptAnswer);
    }
    return this.statuses[kind];
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
