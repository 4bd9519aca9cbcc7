use serde_json::json;

use crate::support::{Driver, PHOTO, ProblemAssertions, RECORD_PATHS, TestApp};

/// Creates one record of each type, and returns the paths of its collection and of itself.
async fn create_all_records(owner: &Driver<'_>) -> Vec<(&'static str, String)> {
    let mut paths = vec![("/vehicles", owner.get_vehicle_path())];
    for path in RECORD_PATHS {
        paths.push((path, owner.create_record(path, json!({})).await));
    }
    paths
}

#[tokio::test]
async fn another_driver_cannot_read_record() {
    let app = TestApp::start().await;
    let (owner, other_driver) = (Driver::create(&app).await, app.create_driver().await);

    for (path, _) in create_all_records(&owner).await {
        let response = app
            .server
            .get(path)
            .authorization_bearer(&other_driver.token)
            .await;

        response.assert_json(&json!([]));
    }
}

#[tokio::test]
async fn another_driver_cannot_overwrite_record() {
    let app = TestApp::start().await;
    let (owner, other_driver) = (Driver::create(&app).await, Driver::create(&app).await);

    for (path, record_path) in create_all_records(&owner).await {
        let expected_records = owner.list_records(path).await;

        let response = other_driver
            .put(&record_path, &other_driver.build_input(path, json!({})))
            .await;

        response.assert_problem(404, "not_found");
        assert_eq!(owner.list_records(path).await, expected_records);
    }
}

#[tokio::test]
async fn another_driver_cannot_delete_record() {
    let app = TestApp::start().await;
    let (owner, other_driver) = (Driver::create(&app).await, Driver::create(&app).await);

    for (path, record_path) in create_all_records(&owner).await {
        other_driver.delete(&record_path).await;

        assert_eq!(owner.list_records(path).await.len(), 1, "{path}");
    }
}

#[tokio::test]
async fn another_driver_cannot_attach_record_to_vehicle() {
    let app = TestApp::start().await;
    let (owner, other_driver) = (Driver::create(&app).await, Driver::create(&app).await);

    for path in RECORD_PATHS {
        let response = other_driver
            .put_record(path, json!({ "vehicleId": owner.vehicle_id }))
            .await;

        response.assert_field_error("vehicleId", "not_found");
    }
}

#[tokio::test]
async fn another_driver_cannot_read_photo() {
    let app = TestApp::start().await;
    let (owner, other_driver) = (Driver::create(&app).await, Driver::create(&app).await);
    let path = owner.get_photo_path();
    owner.add_photo().await;

    let response = other_driver.get(&path).await;

    response.assert_problem(404, "not_found");
}

#[tokio::test]
async fn another_driver_cannot_replace_photo() {
    let app = TestApp::start().await;
    let (owner, other_driver) = (Driver::create(&app).await, Driver::create(&app).await);
    let path = owner.get_photo_path();
    owner.add_photo().await;

    let response = other_driver.upload_photo(&path, PHOTO).await;

    response.assert_problem(404, "not_found");
}

#[tokio::test]
async fn another_driver_cannot_delete_photo() {
    let app = TestApp::start().await;
    let (owner, other_driver) = (Driver::create(&app).await, Driver::create(&app).await);
    let path = owner.get_photo_path();
    owner.add_photo().await;

    other_driver.delete(&path).await;

    assert_eq!(owner.get(&path).await.as_bytes(), PHOTO);
}

#[tokio::test]
async fn forbids_caching_of_personal_data() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    let photo_path = driver.get_photo_path();
    driver.add_photo().await;

    for path in ["/me", "/charge-sessions", &photo_path] {
        let response = driver.get(path).await;

        response.assert_status_ok();
        response.assert_header("cache-control", "no-store");
    }
}
