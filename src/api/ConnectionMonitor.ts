import { onlineManager } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import type { Connectivity } from '../platform/adapters';

import { isUnreachableError } from './ApiError';

const PROBE_PATH = '/health/live';
const PROBE_TIMEOUT_MS = 5000;
const PROBE_INTERVAL_MS = 5000;

/** The app is online while the phone has a network and the server answers. React Query holds that state. */
export class ConnectionMonitor {
  private hasNetwork = true;
  private isServerReachable = true;
  private isProbing = false;
  private probeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly httpClient: AxiosInstance,
    connectivity: Connectivity,
  ) {
    onlineManager.setEventListener(() => {
      const unsubscribe = connectivity.subscribe(hasNetwork => {
        if (hasNetwork !== this.hasNetwork) {
          // A new network deserves a new attempt.
          this.isServerReachable = true;
        }
        this.hasNetwork = hasNetwork;
        this.publishState();
      });
      return () => {
        unsubscribe();
        clearTimeout(this.probeTimer);
      };
    });
  }

  /** One failed request does not prove an outage, so a probe decides. */
  reportFailure(error: unknown): void {
    if (isUnreachableError(error) && this.isServerReachable) {
      void this.probeServer();
    }
  }

  private async probeServer(): Promise<void> {
    if (this.isProbing || !this.hasNetwork) {
      return;
    }
    this.isProbing = true;
    clearTimeout(this.probeTimer);
    this.isServerReachable = await this.httpClient.get(PROBE_PATH, { timeout: PROBE_TIMEOUT_MS }).then(
      () => true,
      error => !isUnreachableError(error),
    );
    this.isProbing = false;
    this.publishState();
    if (!this.isServerReachable) {
      this.probeTimer = setTimeout(() => this.probeServer(), PROBE_INTERVAL_MS);
    }
  }

  private publishState(): void {
    onlineManager.setOnline(this.hasNetwork && this.isServerReachable);
  }
}
