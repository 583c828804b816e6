import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { UploadType, type File } from 'expo-file-system';

function buildTextFields(fields: Record<string, unknown>): Record<string, string> {
  const presentFields = Object.entries(fields).filter(
    ([, value]) => value !== undefined && value !== null,
  );
  return Object.fromEntries(presentFields.map(([name, value]) => [name, String(value)]));
}

/** An axios adapter, so that the token, 401 handling and error shapes match every other call. */
async function sendWithUploadTask(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const { file, ...fields }: { file: File } = config.data;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), config.timeout);

  const { status, body, headers } = await file
    .createUploadTask(String(config.url), {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: buildTextFields(fields),
      headers: { Authorization: String(config.headers.Authorization) },
      signal: controller.signal,
    })
    .uploadAsync()
    .catch((cause: unknown) => {
      const code = controller.signal.aborted ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK;
      throw AxiosError.from(cause, code, config);
    })
    .finally(() => clearTimeout(timer));

  const response = { status, statusText: '', data: body, headers, config };
  if (config.validateStatus?.(status)) return response;
  const message = `Upload failed with status ${status}.`;
  throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
}

/** Options for a generated call whose `body.file` is a File: expo-file-system streams it from disk. */
export const fileUploadOptions = {
  adapter: sendWithUploadTask,
  // The upload task builds the multipart body, so it needs the fields unserialized.
  bodySerializer: null,
  transformRequest: [],
};
