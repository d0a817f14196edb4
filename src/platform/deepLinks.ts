const RESOURCES = ['requests', 'licences', 'news', 'events'] as const;
const DEEP_LINK = /^maydan:\/\/([a-z]+)\/([0-9a-z-]+)\/?(?:[?#].*)?$/;

export interface DeepLink {
  resource: (typeof RESOURCES)[number];
  id: string;
}

export function createDeepLink({ resource, id }: DeepLink): string {
  return `maydan://${resource}/${id}`;
}

/** Returns null for any other URL, such as the sign-in redirect. */
export function parseDeepLink(url: string): DeepLink | null {
  const [, resourceName, id] = DEEP_LINK.exec(url.toLowerCase()) ?? [];
  const resource = RESOURCES.find(name => name === resourceName);
  return resource && id ? { resource, id } : null;
}
