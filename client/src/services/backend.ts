export type ProductLookup = object;
export type CommunityApi = object;

export function createBackendClient(_apiUrl: string | undefined): {
  productLookup: ProductLookup;
  communityApi: CommunityApi;
} {
  return { productLookup: {}, communityApi: {} };
}
