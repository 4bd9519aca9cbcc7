use elektrota_server::events::{LiveEvent, publish_event};
use elektrota_server::jobs::notify_due_reminders;
use sea_orm::ConnectionTrait;
use serde_json::{Value, json};

use crate::support::{Driver, EventSocket, SmtpMode, TestApp};

const TODAY: &str = "2027-01-15";

async fn run_job(app: &TestApp) {
    notify_due_reminders(app.state.clone()).await.unwrap();
}

async fn create_driver_with_due_reminder(app: &TestApp) -> Driver<'_> {
    let driver = Driver::create(app).await;
    driver
        .create_record("/reminders", json!({ "dueDate": TODAY }))
        .await;
    driver
}

/// Returns the events published so far. Events keep their order, so a marker ends the list.
async fn collect_events(app: &TestApp, socket: &mut EventSocket) -> Vec<Value> {
    publish_event(&app.state.database, LiveEvent::Resync)
        .await
        .unwrap();
    let mut events = Vec::new();
    loop {
        match socket.receive_event().await {
            event if event["type"] == "resync" => return events,
            event => events.push(event),
        }
    }
}

#[tokio::test]
async fn notifies_once_when_two_replicas_run_job() {
    let app = TestApp::start().await;
    let replica = app.start_replica().await;
    let driver = create_driver_with_due_reminder(&app).await;
    let mut socket = EventSocket::connect_with_token(&replica, &driver.user.token).await;

    tokio::join!(run_job(&app), run_job(&replica));
    run_job(&app).await;

    let reminder_id = &driver.list_records("/reminders").await[0]["id"];
    assert_eq!(
        collect_events(&app, &mut socket).await,
        [json!({ "type": "reminderDue", "reminderId": reminder_id, "title": "Lastik rotasyonu" })]
    );
    let recipients: Vec<_> = app
        .smtp
        .get_mails()
        .into_iter()
        .map(|mail| mail.recipient)
        .collect();
    assert_eq!(recipients, [driver.user.email]);
}

#[tokio::test]
async fn sends_event_to_neither_guest_nor_other_driver() {
    let app = TestApp::start().await;
    create_driver_with_due_reminder(&app).await;
    let mut guest_socket = EventSocket::connect(&app).await;
    let mut other_socket =
        EventSocket::connect_with_token(&app, &app.create_driver().await.token).await;

    run_job(&app).await;

    assert!(collect_events(&app, &mut guest_socket).await.is_empty());
    assert!(collect_events(&app, &mut other_socket).await.is_empty());
}

#[tokio::test]
async fn sends_event_to_socket_opened_with_authorization_header() {
    let app = TestApp::start().await;
    let driver = create_driver_with_due_reminder(&app).await;
    let request = app.server.get_websocket("/events");
    let response = request.authorization_bearer(&driver.user.token).await;
    let mut socket = EventSocket(response.into_websocket().await);

    run_job(&app).await;

    assert_eq!(collect_events(&app, &mut socket).await.len(), 1);
}

#[tokio::test]
async fn sends_event_after_unknown_client_message() {
    let app = TestApp::start().await;
    let driver = create_driver_with_due_reminder(&app).await;
    let mut socket = EventSocket::connect_with_token(&app, &driver.user.token).await;
    socket.0.send_text("ping").await;
    socket
        .0
        .assert_receive_json(&json!({ "type": "heartbeat" }))
        .await;

    run_job(&app).await;

    assert_eq!(collect_events(&app, &mut socket).await.len(), 1);
}

#[tokio::test]
async fn sends_no_event_after_token_is_revoked() {
    let app = TestApp::start().await;
    let driver = create_driver_with_due_reminder(&app).await;
    let mut socket = EventSocket::connect_with_token(&app, &driver.user.token).await;
    driver
        .put("/me/password", &json!({ "password": "a new password" }))
        .await
        .assert_status_ok();

    run_job(&app).await;

    assert!(collect_events(&app, &mut socket).await.is_empty());
}

#[tokio::test]
async fn waits_for_due_date_in_turkey() {
    let app = TestApp::start().await;
    create_driver_with_due_reminder(&app).await;

    app.clock.set_time("2027-01-14T20:59:00Z");
    run_job(&app).await;
    let early_mail_count = app.smtp.get_mails().len();
    app.clock.set_time("2027-01-14T21:00:00Z");
    run_job(&app).await;

    assert_eq!((early_mail_count, app.smtp.get_mails().len()), (0, 1));
}

#[tokio::test]
async fn skips_done_reminder() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    driver
        .create_record("/reminders", json!({ "dueDate": TODAY, "state": "done" }))
        .await;

    run_job(&app).await;

    assert!(app.smtp.get_mails().is_empty());
}

#[tokio::test]
async fn skips_long_overdue_reminder() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    driver
        .create_record("/reminders", json!({ "dueDate": "2026-12-01" }))
        .await;

    run_job(&app).await;

    assert!(app.smtp.get_mails().is_empty());
}

#[tokio::test]
async fn sends_only_event_to_unverified_address() {
    let app = TestApp::start().await;
    let driver = create_driver_with_due_reminder(&app).await;
    let mut socket = EventSocket::connect_with_token(&app, &driver.user.token).await;
    let sql = "UPDATE users SET is_email_verified = false";
    app.state.database.execute_unprepared(sql).await.unwrap();

    run_job(&app).await;

    assert_eq!(collect_events(&app, &mut socket).await.len(), 1);
    assert!(app.smtp.get_mails().is_empty());
}

#[tokio::test]
async fn notifies_again_only_for_new_due_date() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    let path = driver
        .create_record("/reminders", json!({ "dueDate": "2027-01-14" }))
        .await;
    let mut mail_counts = Vec::new();

    for due_date in ["2027-01-14", "2027-01-14", TODAY] {
        driver
            .put(
                &path,
                &driver.build_input("/reminders", json!({ "dueDate": due_date })),
            )
            .await;
        run_job(&app).await;
        mail_counts.push(app.smtp.get_mails().len());
    }

    assert_eq!(mail_counts, [1, 1, 2]);
}

#[tokio::test]
async fn mails_in_language_of_driver() {
    let app = TestApp::start().await;
    let driver = create_driver_with_due_reminder(&app).await;
    driver
        .put(
            "/settings",
            &driver.build_input("/settings", json!({ "language": "en" })),
        )
        .await;

    run_job(&app).await;

    assert!(
        app.smtp.get_mails()[0]
            .body
            .contains("Due: 15 January 2027")
    );
}

#[tokio::test]
async fn keeps_title_from_adding_mail_header() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    let title = "Filtre\r\nBcc: other@example.com";
    driver
        .create_record("/reminders", json!({ "dueDate": TODAY, "title": title }))
        .await;

    run_job(&app).await;

    assert!(!app.smtp.get_mails()[0].headers.contains("\r\nBcc:"));
}

#[tokio::test]
async fn retries_mail_after_smtp_outage() {
    let app = TestApp::start().await;
    create_driver_with_due_reminder(&app).await;
    app.smtp.set_mode(SmtpMode::Disconnect);
    run_job(&app).await;

    app.smtp.set_mode(SmtpMode::Accept);
    run_job(&app).await;

    assert_eq!(
        (app.smtp.get_attempt_count(), app.smtp.get_mails().len()),
        (2, 1)
    );
}

#[tokio::test]
async fn retries_mail_after_database_error() {
    let app = TestApp::start().await;
    create_driver_with_due_reminder(&app).await;
    let execute_sql = async |sql| app.state.database.execute_unprepared(sql).await.unwrap();
    execute_sql("ALTER TABLE settings RENAME TO renamed_settings").await;
    notify_due_reminders(app.state.clone()).await.unwrap_err();

    execute_sql("ALTER TABLE renamed_settings RENAME TO settings").await;
    run_job(&app).await;

    assert_eq!(app.smtp.get_mails().len(), 1);
}

#[tokio::test]
async fn does_not_retry_rejected_recipient() {
    let app = TestApp::start().await;
    create_driver_with_due_reminder(&app).await;
    app.smtp.set_mode(SmtpMode::RejectRecipient);

    run_job(&app).await;
    run_job(&app).await;

    assert_eq!(app.smtp.get_attempt_count(), 1);
}
