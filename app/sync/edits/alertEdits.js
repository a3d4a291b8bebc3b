// What the user does to their inbox. The form of a kind is in kinds.js.

export default {
  /** `{ids, marks: {read?, cleared?}}`, for up to 500 alerts. */
  markAlerts: {
    name: () => 'Your change to the alerts',
    send: (api, { ids, marks }) => api.patch('/alerts', { ids, ...marks }),
    inbox(view, { ids, marks }) {
      const marked = new Set(ids);
      const alerts = view.alerts
        .map((alert) => (marked.has(alert.id) ? { ...alert, ...marks } : alert))
        .filter(({ cleared }) => !cleared);
      const unreadIn = (list) => list.filter(({ read }) => !read).length;
      const unread = Math.max(0, view.unread - unreadIn(view.alerts) + unreadIn(alerts));
      return { ...view, alerts, unread };
    },
  },
};
