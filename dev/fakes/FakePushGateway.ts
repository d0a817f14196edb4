import type { Schemas } from '../../src/api/types';
import type { LocalNotification, PushData, PushGateway } from '../../src/platform/adapters';

type Listener = (data: PushData) => void;

export interface PushScript {
  /** The permission before any request. */
  isPermitted: boolean;
  /** The user's answer to the permission dialog. */
  answerPermissionRequest(): Promise<boolean>;
  /** The result of `register`. With a device, the server pushes, and requests no local notification. */
  device: Schemas['DeviceRequest'] | null;
  /** Draws a notification. Calling `open` stands for a tap on it. */
  presentNotification(notification: LocalNotification, open: () => void): void;
}

/** A push gateway that follows `script`, and emits the messages that it is told to. */
export class FakePushGateway implements PushGateway {
  readonly shownNotifications: LocalNotification[] = [];
  readonly script: PushScript;
  private readonly messageListeners = new Set<Listener>();
  private readonly openListeners = new Set<Listener>();

  constructor(script: Partial<PushScript> = {}) {
    this.script = {
      isPermitted: false,
      answerPermissionRequest: async () => true,
      device: null,
      presentNotification: () => undefined,
      ...script,
    };
  }

  async checkPermission(): Promise<boolean> {
    return this.script.isPermitted;
  }

  async requestPermission(): Promise<boolean> {
    this.script.isPermitted = await this.script.answerPermissionRequest();
    return this.script.isPermitted;
  }

  async register(): ReturnType<PushGateway['register']> {
    return this.script.device;
  }

  showNotification(notification: LocalNotification): void {
    if (this.script.isPermitted) {
      this.shownNotifications.push(notification);
      this.script.presentNotification(notification, () => this.emitOpen(notification.data));
    }
  }

  onMessage(listener: Listener): () => void {
    this.messageListeners.add(listener);
    return () => this.messageListeners.delete(listener);
  }

  onOpen(listener: Listener): () => void {
    this.openListeners.add(listener);
    return () => this.openListeners.delete(listener);
  }

  /** A remote message arrives while the app is in the foreground. */
  emitMessage(notification: LocalNotification): void {
    this.showNotification(notification);
    this.messageListeners.forEach(listener => listener(notification.data));
  }

  emitOpen(data: PushData): void {
    this.openListeners.forEach(listener => listener(data));
  }
}
