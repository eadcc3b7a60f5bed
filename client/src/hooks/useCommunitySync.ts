export function useCommunitySync(): void {}
