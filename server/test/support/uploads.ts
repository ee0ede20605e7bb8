export const PDF_CONTENT = Buffer.from('%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\n%%EOF\n');

export function uploadFile(user, name = 'timetable.pdf', content = PDF_CONTENT) {
  return user.post(`/files?name=${encodeURIComponent(name)}`, content);
}
