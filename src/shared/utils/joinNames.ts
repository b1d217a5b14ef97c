export function joinNames(items: { name: string }[]): string {
  return items.map((item) => item.name).join(', ');
}
