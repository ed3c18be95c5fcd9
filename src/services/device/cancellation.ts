/** Resolves with null if request rejects with cancellationCode, which is how Expo reports a dismissal. */
export async function ignoreCancellation<Result>(
  request: Promise<Result>,
  cancellationCode: string,
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if ((error as { code?: string }).code === cancellationCode) return null;
    throw error;
  }
}
