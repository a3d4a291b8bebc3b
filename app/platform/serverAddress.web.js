// The server serves the web app itself.
export default {
  isEditable: false,
  read: async () => window.location.origin,
  write: async () => {},
};
