/** Every file of a user is below this `FileStorage` path, so that sign-out can delete them all. */
export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

export function getDownloadDirectory(userId: string): string {
  return `${getUserDirectory(userId)}/downloads`;
}
