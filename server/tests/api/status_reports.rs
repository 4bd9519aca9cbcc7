use std::sync::Arc;

use chrono::TimeDelta;
use entity::station;
use futures_util::StreamExt;
use serde_json::{Value, json};
use tokio::task::JoinSet;
use tokio::time::timeout;

use crate::support::json::collect_property;
use crate::support::stations::build_station;
use crate::support::{
    EventSocket, ProblemAssertions, ServerProcess, TestApp, TestUser, WAIT_TIMEOUT,
};

/// Starts the server with stations `0` to `19`, and returns it with a driver.
async fn start_app() -> (TestApp, TestUser) {
    let app = TestApp::start().await;
    let stations = (0..20).map(|index| build_station(&index.to_string(), 41.0, 29.0));
    app.insert_stations(stations).await;
    let driver = app.create_driver().await;
    (app, driver)
}

async fn list_reported_statuses(app: &TestApp) -> Vec<Value> {
    collect_property(&app.get_json("/stations/0").await["reports"], "status")
}

async fn report_ten_stations(app: &TestApp, driver: &TestUser) {
    for index in 0..10 {
        app.report_status(driver, &index.to_string(), "free")
            .await
            .assert_status_ok();
    }
}

/// Reports on all `station_ids` at once, through two replicas. Returns the number accepted.
async fn report_concurrently(app: &TestApp, driver: TestUser, station_ids: Vec<String>) -> usize {
    let replicas = [
        Arc::new(app.start_replica().await),
        Arc::new(app.start_replica().await),
    ];
    let driver = Arc::new(driver);
    let mut requests = JoinSet::new();
    for (station_id, replica) in station_ids.into_iter().zip(replicas.iter().cycle()) {
        let (replica, driver) = (replica.clone(), driver.clone());
        requests.spawn(async move {
            replica
                .report_status(&driver, &station_id, "busy")
                .await
                .status_code()
        });
    }
    requests
        .join_all()
        .await
        .iter()
        .filter(|status| status.is_success())
        .count()
}

#[tokio::test]
async fn requires_sign_in() {
    let (app, _) = start_app().await;

    let response = app
        .server
        .post("/stations/0/reports")
        .json(&json!({ "status": "free" }))
        .await;

    response.assert_problem(401, "unauthorized");
}

#[tokio::test]
async fn shows_report_in_ranking_on_second_replica() {
    let (app, driver) = start_app().await;
    let replica = app.start_replica().await;
    replica.get_json("/stations/0").await;

    app.report_status(&driver, "0", "faulty").await;

    let response = replica
        .server
        .get("/stations/best?lat=41&lng=29&kind=DC")
        .await;
    response.assert_json_contains(&json!({
        "unpricedStations": [{ "status": "faulty", "statusReportedAt": "2027-01-15T09:00:00Z" }],
    }));
}

#[tokio::test]
async fn status_turns_unknown_at_60_minutes() {
    let (app, driver) = start_app().await;
    app.report_status(&driver, "0", "faulty").await;

    app.clock
        .advance_time(TimeDelta::minutes(60) - TimeDelta::seconds(1));
    assert_eq!(app.get_json("/stations/0").await["status"], "faulty");
    app.clock.advance_time(TimeDelta::seconds(1));
    assert_eq!(app.get_json("/stations/0").await["status"], "unknown");
}

#[tokio::test]
async fn replaces_own_report_within_10_minutes() {
    let (app, driver) = start_app().await;
    app.report_status(&driver, "0", "faulty").await;
    app.clock.advance_time(TimeDelta::minutes(9));

    app.report_status(&driver, "0", "free").await;

    assert_eq!(list_reported_statuses(&app).await, ["free"]);
}

#[tokio::test]
async fn adds_second_report_after_10_minutes() {
    let (app, driver) = start_app().await;
    app.report_status(&driver, "0", "faulty").await;
    app.clock.advance_time(TimeDelta::minutes(10));

    app.report_status(&driver, "0", "free").await;

    assert_eq!(list_reported_statuses(&app).await, ["free", "faulty"]);
}

#[tokio::test]
async fn lists_last_five_reports_latest_first() {
    let (app, _) = start_app().await;

    for status in ["faulty", "free", "busy", "free", "free", "busy"] {
        app.report_status(&app.create_driver().await, "0", status)
            .await;
    }

    assert_eq!(
        list_reported_statuses(&app).await,
        ["busy", "free", "free", "busy", "free"]
    );
}

#[tokio::test]
async fn does_not_identify_reporter() {
    let (app, driver) = start_app().await;

    let detail: Value = app.report_status(&driver, "0", "busy").await.json();

    assert_eq!(detail["reports"][0]["status"], "busy");
    assert!(!detail.to_string().contains(&driver.id.to_string()));
}

#[tokio::test]
async fn twenty_concurrent_reports_leave_one_row() {
    let (app, driver) = start_app().await;

    let accepted_count = report_concurrently(&app, driver, vec!["0".into(); 20]).await;

    assert_eq!(accepted_count, 20);
    assert_eq!(list_reported_statuses(&app).await, ["busy"]);
}

#[tokio::test]
async fn hourly_limit_holds_under_concurrency() {
    let (app, driver) = start_app().await;

    let station_ids = (0..20).map(|index| index.to_string()).collect();

    assert_eq!(report_concurrently(&app, driver, station_ids).await, 10);
}

#[tokio::test]
async fn rejects_eleventh_station_until_hour_has_passed() {
    let (app, driver) = start_app().await;
    report_ten_stations(&app, &driver).await;

    app.clock.advance_time(TimeDelta::minutes(45));
    let response = app.report_status(&driver, "10", "free").await;
    response.assert_problem(429, "report_limit_reached");
    response.assert_header("retry-after", "900");

    app.clock.advance_time(TimeDelta::minutes(15));
    app.report_status(&driver, "10", "free")
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn accepts_correction_at_hourly_limit() {
    let (app, driver) = start_app().await;
    report_ten_stations(&app, &driver).await;

    app.report_status(&driver, "0", "faulty")
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn rejects_report_on_deactivated_station() {
    let (app, driver) = start_app().await;
    app.insert_stations([station::Model {
        active: false,
        ..build_station("0", 41.0, 29.0)
    }])
    .await;

    app.report_status(&driver, "0", "free")
        .await
        .assert_problem(404, "not_found");
}

#[tokio::test]
async fn rejects_unknown_as_reported_status() {
    let (app, driver) = start_app().await;

    let response = app.report_status(&driver, "0", "unknown").await;

    response.assert_field_error("status", "invalid_format");
}

#[tokio::test]
async fn publishes_report_without_reporter() {
    let (app, driver) = start_app().await;
    let mut socket = EventSocket::connect(&app).await;

    app.report_status(&driver, "0", "faulty").await;

    let expected_event = json!({
        "type": "stationStatus", "stationId": "0", "status": "faulty",
        "reportedAt": "2027-01-15T09:00:00Z",
    });
    assert_eq!(socket.receive_event().await, expected_event);
}

#[tokio::test]
async fn two_server_processes_deliver_each_others_reports() {
    let (app, _) = start_app().await;
    // The processes verify tokens by the system clock.
    app.clock.set_time(&chrono::Utc::now().to_rfc3339());
    let driver = app.create_driver().await;
    let first = ServerProcess::start(&mut app.create_serve_command()).await;
    let second = ServerProcess::start(&mut app.create_serve_command()).await;

    for (sender, receiver, status) in [(&first, &second, "busy"), (&second, &first, "faulty")] {
        let url = format!("ws://{}/events", receiver.address);
        let (socket, _) = tokio_tungstenite::connect_async(url).await.unwrap();
        let body = json!({ "status": status });
        sender
            .send_request("POST /stations/0/reports", &driver.token, body)
            .await;

        let mut events = socket
            .map(|message| serde_json::from_slice::<Value>(&message.unwrap().into_data()).unwrap());
        let receive_report = async { while events.next().await.unwrap()["status"] != status {} };
        let result = timeout(WAIT_TIMEOUT, receive_report).await;
        assert!(result.is_ok(), "{status} did not reach the other process");
    }
}
