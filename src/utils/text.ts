/** Joins the parts that are present: "Class 10A · 12 min ago". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
