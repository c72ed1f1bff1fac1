document.title = '한소절 편집실';
