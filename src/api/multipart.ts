function serializeBody(body: unknown): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(body as Record<string, unknown>)) {
    if (value === undefined || value === null) continue;
    formData.append(name, typeof value === 'object' ? (value as Blob) : String(value));
  }
  return formData;
}

/**
 * Options for a multipart call of the generated client. Its own serializer turns a React Native
 * file part into JSON, and Android refuses the request unless the content type is explicit.
 */
export const multipartOptions = {
  bodySerializer: serializeBody,
  headers: { 'Content-Type': 'multipart/form-data' },
};
