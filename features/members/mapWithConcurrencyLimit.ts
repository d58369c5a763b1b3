import pLimit from 'p-limit';

const MAX_CONCURRENT_REQUESTS = 4;

export function mapWithConcurrencyLimit<Item, Result>(
  items: Item[],
  sendRequest: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const runLimited = pLimit(MAX_CONCURRENT_REQUESTS);
  return Promise.all(items.map((item) => runLimited(sendRequest, item)));
}
