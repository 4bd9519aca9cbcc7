use chrono::TimeDelta;
use elektrota_server::jobs::delete_expired_entries;
use entity::{
    battery_health_entry, charge_session, deleted_user, reminder, settings, status_report, user,
    vehicle, vehicle_photo,
};
use sea_orm::{EntityTrait, PaginatorTrait};

use super::*;
use crate::support::stations::build_station;
use crate::support::{Driver, ProblemAssertions};

const NEW_PASSWORD: &str = "a new password";

fn change_password(app: &TestApp, token: &str, current_password: Option<&str>) -> TestRequest {
    app.server
        .put("/me/password")
        .authorization_bearer(token)
        .json(&json!({ "password": NEW_PASSWORD, "currentPassword": current_password }))
}

#[tokio::test]
async fn replaces_password() {
    let app = TestApp::start().await;
    let token = sign_in_with_password(&app).await;

    change_password(&app, &token, Some(PASSWORD))
        .await
        .assert_status_ok();

    submit_password(&app, EMAIL, NEW_PASSWORD)
        .await
        .assert_status_ok();
    submit_password(&app, EMAIL, PASSWORD)
        .await
        .assert_problem(401, "invalid_credentials");
}

#[tokio::test]
async fn password_change_revokes_earlier_tokens() {
    let app = TestApp::start().await;
    let old_token = sign_in_with_password(&app).await;

    let new_token = read_token(&change_password(&app, &old_token, Some(PASSWORD)).await);

    get_account(&app, &new_token).await.assert_status_ok();
    get_account(&app, &old_token)
        .await
        .assert_problem(401, "unauthorized");
}

#[tokio::test]
async fn password_change_requires_correct_current_password() {
    let app = TestApp::start().await;
    let token = sign_in_with_password(&app).await;

    let missing_response = change_password(&app, &token, None).await;
    let wrong_response = change_password(&app, &token, Some("wrong password")).await;

    missing_response.assert_field_error("currentPassword", "required");
    wrong_response.assert_field_error("currentPassword", "incorrect");
}

#[tokio::test]
async fn code_sign_in_permits_password_reset_for_15_minutes() {
    let app = TestApp::start().await;
    change_password(&app, &sign_in_with_code(&app).await, None)
        .await
        .assert_status_ok();
    let earlier_token = sign_in_with_code(&app).await;
    app.clock.advance_time(TimeDelta::minutes(15));
    let recent_token = sign_in_with_code(&app).await;

    let late_response = change_password(&app, &earlier_token, None).await;
    let timely_response = change_password(&app, &recent_token, None).await;

    late_response.assert_field_error("currentPassword", "required");
    timely_response.assert_status_ok();
}

#[tokio::test]
async fn deletion_removes_account_and_all_of_its_data() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    driver.add_photo_and_records().await;
    driver
        .put("/settings", &driver.build_input("/settings", json!({})))
        .await
        .assert_status_ok();
    app.insert_stations([build_station("S1", 41.0, 29.0)]).await;
    app.report_status(&driver.user, "S1", "busy")
        .await
        .assert_status_ok();

    driver.delete("/me").await.assert_status_success();

    let database = &app.state.database;
    let row_counts = [
        settings::Entity::find().count(database).await,
        vehicle::Entity::find().count(database).await,
        vehicle_photo::Entity::find().count(database).await,
        charge_session::Entity::find().count(database).await,
        battery_health_entry::Entity::find().count(database).await,
        reminder::Entity::find().count(database).await,
        status_report::Entity::find().count(database).await,
    ];
    assert_eq!(row_counts.map(Result::unwrap), [0; 7]);
}

#[tokio::test]
async fn reports_deleted_account_to_its_token() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;

    driver.delete("/me").await.assert_status_success();

    let response = driver.get("/me").await;
    response.assert_problem(401, "account_deleted");
}

#[tokio::test]
async fn reports_no_deletion_to_expired_token() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    driver.delete("/me").await.assert_status_success();

    app.clock.advance_time(TimeDelta::days(181));

    driver.get("/me").await.assert_problem(401, "unauthorized");
}

#[tokio::test]
async fn reports_no_deletion_for_user_missing_without_tombstone() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;

    user::Entity::delete_many()
        .exec(&app.state.database)
        .await
        .unwrap();

    driver.get("/me").await.assert_problem(401, "unauthorized");
}

#[tokio::test]
async fn expiry_job_keeps_tombstone_for_token_lifetime() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    driver.delete("/me").await.assert_status_success();

    let mut row_counts = Vec::new();
    for day_count in [179, 1] {
        app.clock.advance_time(TimeDelta::days(day_count));
        delete_expired_entries(app.state.clone()).await.unwrap();
        let row_count = deleted_user::Entity::find()
            .count(&app.state.database)
            .await;
        row_counts.push(row_count.unwrap());
    }

    assert_eq!(row_counts, [1, 0]);
}
