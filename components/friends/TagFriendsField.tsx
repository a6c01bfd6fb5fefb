export function TagFriendsField(_props: {
  userIds: string[];
  onChange: (userIds: string[]) => void;
}): null {
  return null;
}
