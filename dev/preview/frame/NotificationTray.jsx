export function NotificationTray({ notifications, onPress }) {
  return (
    <section aria-label="Notifications" className="tray">
      <h2>
        Notifications
        {notifications.length === 0 && <small>None posted</small>}
      </h2>
      <div>
        {notifications.toReversed().map(({ id, title, body }) => (
          <button key={id} onClick={() => onPress(id)}>
            <strong>{title}</strong>
            {body}
          </button>
        ))}
      </div>
    </section>
  )
}
