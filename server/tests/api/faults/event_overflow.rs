use elektrota_server::events::{LiveEvent, publish_event, publish_personal_event};
use sea_orm::{ConnectionTrait, TransactionTrait};
use uuid::Uuid;

use crate::support::{EventSocket, TestApp};

/// More than the hub buffers for one socket.
const EVENT_COUNT: usize = 1100;

fn build_event(title: impl ToString) -> LiveEvent {
    LiveEvent::ReminderDue {
        reminder_id: Uuid::nil(),
        title: title.to_string(),
    }
}

#[tokio::test]
async fn socket_that_falls_behind_gets_resync_and_delays_no_other() {
    let app = TestApp::start().await;
    let database = &app.state.database;
    let driver = app.create_driver().await;
    let mut blocked_socket = EventSocket::connect_with_token(&app, &driver.token).await;
    let mut other_socket = EventSocket::connect(&app).await;
    // Delivering a personal event reads the user's row, so this lock blocks the driver's socket.
    let lock = database.begin().await.unwrap();
    lock.execute_unprepared("LOCK TABLE users").await.unwrap();
    publish_personal_event(database, driver.id, build_event("personal"))
        .await
        .unwrap();

    let burst = database.begin().await.unwrap();
    for index in 1..=EVENT_COUNT {
        publish_event(&burst, build_event(index)).await.unwrap();
    }
    burst.commit().await.unwrap();
    let last_title = EVENT_COUNT.to_string();
    while other_socket.receive_event().await["title"] != last_title {}
    lock.rollback().await.unwrap();

    assert_eq!(blocked_socket.receive_event().await["title"], "personal");
    assert_eq!(blocked_socket.receive_event().await["type"], "resync");
}
