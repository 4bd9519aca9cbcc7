use std::cell::{Cell, RefCell};
use std::collections::HashSet;

use elektrota_server::events::LiveEvent;
use futures_util::future::join_all;
use sea_orm::sqlx::postgres::PgConnectOptions;
use serde_json::{Value, json};
use tokio::io::copy_bidirectional;
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;

use crate::support::{Driver, EventSocket, ProblemAssertions, TestApp, wait_until};

/// Starts an app whose database connections pass through a TCP proxy. Sending `false` cuts every
/// connection and refuses new ones, until `true` is sent.
async fn start_app_behind_proxy() -> (TestApp, watch::Sender<bool>) {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let availability = watch::Sender::new(true);
    let app = TestApp::start_with(|config| {
        let url = &mut config.database.database_url;
        let target = url.parse().unwrap();
        *url += &format!(
            "&host=127.0.0.1&port={}",
            listener.local_addr().unwrap().port()
        );
        tokio::spawn(run_proxy(listener, target, availability.subscribe()));
    })
    .await;
    (app, availability)
}

async fn run_proxy(
    listener: TcpListener,
    target: PgConnectOptions,
    availability: watch::Receiver<bool>,
) {
    while let Ok((mut client, _)) = listener.accept().await {
        let mut server = TcpStream::connect((target.get_host(), target.get_port()))
            .await
            .unwrap();
        client.set_nodelay(true).unwrap();
        server.set_nodelay(true).unwrap();
        let mut availability = availability.clone();
        tokio::spawn(async move {
            tokio::select! {
                biased;
                _ = availability.wait_for(|is_available| !is_available) => {}
                _ = copy_bidirectional(&mut client, &mut server) => {}
            }
        });
    }
}

#[tokio::test]
async fn answers_503_with_retry_after() {
    let (app, availability) = start_app_behind_proxy().await;
    let driver = Driver::create(&app).await;

    availability.send_replace(false);

    for path in [
        "/health",
        "/me",
        "/vehicle-models",
        "/stations/best?lat=41&lng=29&kind=DC",
    ] {
        let response = driver.get(path).await;
        response.assert_problem(503, "service_unavailable");
        response.assert_contains_header("retry-after");
    }
}

#[tokio::test]
async fn recovers_under_load_and_keeps_every_acknowledged_write() {
    let (app, availability) = start_app_behind_proxy().await;
    let driver = Driver::create(&app).await;
    let acknowledged_ids = RefCell::new(HashSet::new());
    let failure_count = Cell::new(0);
    let write_until_40_acknowledged = async || {
        while acknowledged_ids.borrow().len() < 40 {
            let response = driver.put_record("/charge-sessions", json!({})).await;
            if response.status_code().is_success() {
                let id = response.json::<Value>()["id"].clone();
                acknowledged_ids.borrow_mut().insert(id);
            } else {
                response.assert_problem(503, "service_unavailable");
                failure_count.update(|count| count + 1);
            }
            // The outage begins while the other writers are in mid-request.
            let is_outage = acknowledged_ids.borrow().len() >= 20 && failure_count.get() < 10;
            availability.send_replace(!is_outage);
        }
    };

    join_all((0..4).map(|_| write_until_40_acknowledged())).await;

    let sessions = driver.list_records("/charge-sessions").await;
    let stored_ids = sessions
        .iter()
        .map(|session| session["id"].clone())
        .collect();
    assert!(failure_count.get() >= 10);
    assert!(acknowledged_ids.into_inner().is_subset(&stored_ids));
}

#[tokio::test]
async fn resumes_live_updates_with_resync_event() {
    let (app, availability) = start_app_behind_proxy().await;
    let mut socket = EventSocket::connect(&app).await;
    availability.send_replace(false);
    app.server
        .get("/health")
        .await
        .assert_status_service_unavailable();

    availability.send_replace(true);

    assert_eq!(socket.receive_event().await, json!({ "type": "resync" }));
    let event = LiveEvent::ReminderDue {
        reminder_id: uuid::Uuid::nil(),
        title: "After the outage".into(),
    };
    wait_until(async || {
        app.state
            .events
            .publish(&app.state.database, &event)
            .await
            .is_ok()
    })
    .await;
    assert_eq!(socket.receive_event().await["title"], "After the outage");
}
