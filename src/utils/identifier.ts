/** Groups the digits of a normalized phone number. Any other `identifier` is unchanged. */
export function formatIdentifier(identifier: string): string {
  return identifier.replace(/^(\+90)(\d{3})(\d{3})(\d{2})(\d{2})$/, '$1 $2 $3 $4 $5');
}
