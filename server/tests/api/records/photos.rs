use serde_json::{Value, json};

use crate::support::{Driver, PHOTO, ProblemAssertions, TestApp};

const PROGRESSIVE_PHOTO: &[u8] = include_bytes!("../../fixtures/photo-progressive.jpg");
const WIDEST_PHOTO: &[u8] = include_bytes!("../../fixtures/photo-1600x8.jpg");
const TOO_TALL_PHOTO: &[u8] = include_bytes!("../../fixtures/photo-8x1601.jpg");
const MAX_PHOTO_BYTES: usize = 2 * 1024 * 1024;

/// `PHOTO`, followed by zeros up to `byte_count`.
fn pad_photo(byte_count: usize) -> Vec<u8> {
    let mut photo = PHOTO.to_vec();
    photo.resize(byte_count, 0);
    photo
}

async fn get_photo_url(driver: &Driver<'_>) -> Value {
    driver.list_records("/vehicles").await[0]["photoUrl"].clone()
}

#[tokio::test]
async fn serves_uploaded_photo_at_returned_url() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;

    for photo in [PHOTO, PROGRESSIVE_PHOTO, WIDEST_PHOTO] {
        let upload: Value = driver
            .upload_photo(&driver.get_photo_path(), photo)
            .await
            .json();
        let response = driver.get(upload["photoUrl"].as_str().unwrap()).await;

        response.assert_header("content-type", "image/jpeg");
        assert_eq!(response.as_bytes(), photo);
    }
}

#[tokio::test]
async fn declares_photo_length() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    driver.add_photo().await;

    let request = driver.get(&driver.get_photo_path());
    let response = request.add_header("accept-encoding", "gzip").await;

    response.assert_header("content-length", PHOTO.len().to_string());
}

#[tokio::test]
async fn changes_url_with_each_upload() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    driver.add_photo().await;
    let first_url = get_photo_url(&driver).await;

    driver.add_photo().await;

    assert_ne!(get_photo_url(&driver).await, first_url);
}

#[tokio::test]
async fn keeps_photo_when_vehicle_is_renamed() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    let expected_url = driver.add_photo().await;

    let renamed_vehicle = driver.build_input("/vehicles", json!({ "nickname": "Boncuk" }));
    driver
        .put(&driver.get_vehicle_path(), &renamed_vehicle)
        .await
        .assert_status_ok();

    assert_eq!(get_photo_url(&driver).await, expected_url);
}

#[tokio::test]
async fn discards_exif_comments_and_trailing_data() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    let exif_segment = b"\xFF\xE1\x00\x11Exif\0\0GPS 41,29";
    let comment_segment = b"\xFF\xFE\x00\x06Home";
    let upload = [
        &PHOTO[..2],
        exif_segment,
        comment_segment,
        &PHOTO[2..],
        b"GPS 41,29",
    ]
    .concat();

    driver
        .upload_photo(&driver.get_photo_path(), &upload)
        .await
        .assert_status_ok();

    assert_eq!(driver.get(&driver.get_photo_path()).await.as_bytes(), PHOTO);
}

#[tokio::test]
async fn discards_comment_that_starts_with_colour_segment_signature() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    let comment_segment = b"\xFF\xFE\x00\x0DAdobe, Home";
    let upload = [&PHOTO[..2], comment_segment, &PHOTO[2..]].concat();

    driver.upload_photo(&driver.get_photo_path(), &upload).await;

    assert_eq!(driver.get(&driver.get_photo_path()).await.as_bytes(), PHOTO);
}

#[tokio::test]
async fn rejects_invalid_image() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;

    for upload in [
        b"",
        &b"\x89PNG\r\n\x1a\n"[..],
        b"\xFF\xD8\xFF\xD9",
        b"\xFF\xD8\xFF\xE0<script>alert(1)</script>\xFF\xD9",
        &PHOTO[..PHOTO.len() - 10],
        TOO_TALL_PHOTO,
    ] {
        let response = driver.upload_photo(&driver.get_photo_path(), upload).await;

        response.assert_problem(422, "invalid_photo");
    }
}

#[tokio::test]
async fn keeps_previous_photo_after_rejected_upload() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    let path = driver.get_photo_path();
    driver.add_photo().await;

    driver.upload_photo(&path, TOO_TALL_PHOTO).await;

    assert_eq!(driver.get(&path).await.as_bytes(), PHOTO);
}

#[tokio::test]
async fn accepts_at_most_2_mb() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    let upload_size =
        |byte_count| driver.upload_photo(&driver.get_photo_path(), &pad_photo(byte_count));

    upload_size(MAX_PHOTO_BYTES).await.assert_status_ok();
    upload_size(MAX_PHOTO_BYTES + 1)
        .await
        .assert_problem(413, "payload_too_large");
}

#[tokio::test]
async fn deletes_photo() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    driver.add_photo().await;

    driver
        .delete(&driver.get_photo_path())
        .await
        .assert_status_success();

    assert_eq!(get_photo_url(&driver).await, Value::Null);
    driver
        .get(&driver.get_photo_path())
        .await
        .assert_problem(404, "not_found");
}
